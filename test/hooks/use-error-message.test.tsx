import { renderHook } from '@testing-library/react-native';

import { useErrorMessage } from '@/hooks/use-error-message';
import errors from '@/locales/en/errors.json';
import { ApiError, type ApiErrorCode } from '@/services/api/api-error';
import { SourceError } from '@/services/sources/source-error';
import { StorageError } from '@/services/storage/stored-file';

test.each([
  ['an API error', new ApiError({ code: 'forbidden' }), errors.api.forbidden],
  ['an unknown API code', new ApiError({ code: 'new_code' as ApiErrorCode }), errors.unknown],
  ['a source error', new SourceError('tooLarge', 'Too many rows'), errors.source.tooLarge],
  ['a storage error', new StorageError('account.json', new Error('ENOSPC')), errors.storage],
  ['any other error', new TypeError('Internal detail'), errors.unknown],
])('translates %s', (_description, error, expectedMessage) => {
  const { result } = renderHook(useErrorMessage);

  expect(result.current(error)).toBe(expectedMessage);
});
