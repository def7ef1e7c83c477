import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourceProps } from '@/components/project-detail/source-card';
import { Notice } from '@/components/ui/notice';
import { isSpreadsheetProvider, PROVIDER_NAMES } from '@/constants/providers';
import type { Project } from '@/engine/configuration';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useOpenInSource } from '@/hooks/use-open-url';
import { useSourceSignIn } from '@/hooks/use-source-sign-in';
import { hasSharedFileScope } from '@/services/sources/oauth/oauth-scopes';
import type { RefreshFailureCause } from '@/services/storage/refresh-attempts';
import { createFailureError, type RefreshStatus } from '@/services/sync/refresh-status';

type ActionName =
  'signIn' | 'allowSharedFiles' | 'switchAccount' | 'chooseSheet' | 'openSource' | 'retry';

interface Problem {
  /** Null when the error's general message is enough. */
  readonly textKey: 'signInNeeded' | 'askOwner' | 'noAccess' | 'notFound' | null;
  readonly actionNames: readonly ActionName[];
}

function describeProblem(cause: RefreshFailureCause, { role, provider }: Project): Problem {
  const isOwner = role === 'owner';
  const accountActions: ActionName[] = hasSharedFileScope(provider)
    ? ['allowSharedFiles', 'switchAccount']
    : ['switchAccount'];
  switch (cause) {
    case 'signInNeeded':
      return { textKey: cause, actionNames: ['signIn'] };
    case 'noAccess':
      return isOwner
        ? { textKey: cause, actionNames: [...accountActions, 'retry'] }
        : { textKey: 'askOwner', actionNames: ['retry', ...accountActions] };
    case 'notFound':
      return {
        textKey: cause,
        actionNames:
          isOwner && isSpreadsheetProvider(provider) ? ['retry', 'chooseSheet'] : ['retry'],
      };
    case 'tooLarge':
    case 'unsupportedFile':
      return { textKey: null, actionNames: ['openSource', 'retry'] };
    default:
      return { textKey: null, actionNames: ['retry'] };
  }
}

interface RefreshProblemNoticeProps extends SourceProps {
  readonly cause: RefreshFailureCause;
  readonly status: RefreshStatus;
}

/** Says why the latest refresh failed, and offers the actions that can resolve it. */
export function RefreshProblemNotice({
  project,
  refresh,
  cause,
  status,
}: RefreshProblemNoticeProps): ReactElement {
  const { t } = useTranslation(['projects', 'common', 'sharing']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { mutate: openInSource } = useOpenInSource(project);
  const defaultSignIn = useSourceSignIn();
  const sharedFileSignIn = useSourceSignIn({ includesSharedFiles: true });

  async function signInAndRefresh({ signIn }: typeof defaultSignIn): Promise<void> {
    // This joins the refresh that a sign-in starts, so that the source card shows it.
    if (await signIn(project.provider)) {
      refresh.refresh();
    }
  }

  const signInAction = {
    isLoading: defaultSignIn.pendingProvider !== null,
    onPress: () => signInAndRefresh(defaultSignIn),
  };
  const actions = {
    signIn: { ...signInAction, label: t('problems.signIn') },
    switchAccount: { ...signInAction, label: t('problems.switchAccount') },
    allowSharedFiles: {
      label: t('problems.allowSharedFiles'),
      isLoading: sharedFileSignIn.pendingProvider !== null,
      onPress: () => signInAndRefresh(sharedFileSignIn),
    },
    chooseSheet: {
      label: t('problems.chooseSheet'),
      onPress: () =>
        navigation.navigate('WidgetEditor', {
          projectId: project.id,
          widgetId: project.widgets.at(0)?.id,
          opensSheetPicker: true,
        }),
    },
    openSource: {
      label: t('menu.openSource', { provider: PROVIDER_NAMES[project.provider] }),
      onPress: () => openInSource(null),
    },
    retry: { label: t('common:retry'), isLoading: refresh.isRefreshing, onPress: refresh.refresh },
  };

  const { textKey, actionNames } = describeProblem(cause, project);
  const message = textKey
    ? t(`problems.${textKey}.message`, { provider: PROVIDER_NAMES[project.provider] })
    : getErrorMessage(createFailureError(cause));
  const lacksSourceAccess = textKey === 'signInNeeded' || textKey === 'askOwner';
  const sentences = [message];
  if (status.isOwnerSnapshot) {
    sentences.push(t('problems.ownerSnapshot'));
  } else if (lacksSourceAccess && project.role !== 'owner' && status.fetchedAt === null) {
    sentences.push(t('sharing:ownerSnapshotPending'));
  }
  return (
    <Notice
      tone="warning"
      title={t(textKey ? `problems.${textKey}.title` : 'problems.updateFailed')}
      message={sentences.join(' ')}
      actions={actionNames.map((name) => actions[name])}
    />
  );
}
