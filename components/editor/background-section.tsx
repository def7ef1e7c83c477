import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { type EditorProject, useEditorActions, useEditorView } from '@/hooks/use-editor';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { usePickBackground } from '@/hooks/use-editor-photo';
import { StorageError } from '@/services/storage/stored-file';

export function BackgroundSection({ project }: { readonly project: EditorProject }): ReactElement {
  const { t } = useTranslation(['editor', 'common', 'errors']);
  const hasImage = useEditorView().style.bgImageUri !== null;
  const { updateStyle } = useEditorActions();
  const runGatedAction = usePremiumGate(project.role);
  const { mutate: pickBackground, isPending, error } = usePickBackground();
  const isAllowed = project.limits.canUseBackgroundImage;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="add-photo-alternate"
          title={t(hasImage ? 'style.changePhoto' : 'style.choosePhoto')}
          trailing={
            isPending ? (
              <Spinner />
            ) : (
              !isAllowed && <Badge tone="premium" label={t('common:premium')} />
            )
          }
          onPress={() =>
            runGatedAction({
              feature: 'backgroundImage',
              isAllowed,
              action: () => pickBackground(),
            })
          }
        />
        {hasImage && (
          <ListRow
            variant="danger"
            icon="delete-outline"
            title={t('style.removePhoto')}
            onPress={() => updateStyle({ bgImageUri: null })}
          />
        )}
      </ListGroup>
      {error && (
        <Notice
          tone="danger"
          message={t(error instanceof StorageError ? 'errors:storage' : 'style.photoFailed')}
          className="mt-3"
        />
      )}
    </>
  );
}
