import { memo, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ProjectThumbnails } from '@/components/projects/project-thumbnails';
import { getRemoval, RemoveProjectSheet } from '@/components/projects/remove-project-sheet';
import { SwipeAction } from '@/components/projects/swipe-action';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { Text } from '@/components/ui/text';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Project } from '@/engine/configuration';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useFetchTime } from '@/hooks/use-fetch-time';
import { useQueuedSaves } from '@/hooks/use-project-saves';
import { useRefreshStatus } from '@/hooks/use-refresh';
import { getSyncState } from '@/services/projects/sync-state';

const SYNC_MARKS = {
  pending: { labelKey: 'card.pending', icon: 'cloud-upload', color: 'textMuted' },
  needsAttention: { labelKey: 'card.needsAttention', icon: 'error', color: 'danger' },
  synced: null,
} as const;

/** Below this window width, divided by the font scale, a badge would crowd the project's name. */
const MIN_WIDTH_FOR_BADGE = 375;

interface ProjectCardProps {
  readonly project: Project;
  readonly isVisible: boolean;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  isVisible,
}: ProjectCardProps): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const isDraggingRef = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }

  const { data: status } = useRefreshStatus(project.id);
  const saves = useQueuedSaves().filter(({ projectId }) => projectId === project.id);
  const syncState = getSyncState(saves, status);
  const isSendDelayed = useDelayedFlag(syncState === 'pending');
  const syncMark = syncState === 'pending' && !isSendDelayed ? null : SYNC_MARKS[syncState];

  const fetchTime = useFetchTime(status?.fetchedAt ?? null, 'short');
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDTH_FOR_BADGE;
  const sharedLabel = project.isShared && t('card.shared');
  const widgetCount = t('card.widgetCount', { count: project.widgets.length });
  const accessibilityLabel = [
    project.name,
    PROVIDER_NAMES[project.provider],
    widgetCount,
    fetchTime && t('source.updated', { time: fetchTime }),
    sharedLabel,
    syncMark && t(syncMark.labelKey),
  ]
    .filter(Boolean)
    .join(', ');
  const removal = getRemoval(project);
  const requestRemoval = (): void => setIsConfirming(true);

  function trackDrag(isDragging: boolean): void {
    isDraggingRef.current = isDragging;
  }

  function openProject(): void {
    // The card follows the pointer, so a drag ends inside it, as a press does.
    if (!isDraggingRef.current) {
      navigation.navigate('ProjectDetail', { projectId: project.id });
    }
  }

  return (
    <>
      <SwipeAction
        label={t(`${removal.kind}.short`)}
        icon={removal.icon}
        onSwipe={requestRemoval}
        onDragChange={trackDrag}
      >
        <Card
          aria-label={accessibilityLabel}
          accessibilityActions={[{ name: 'remove', label: t(`${removal.kind}.action`) }]}
          onAccessibilityAction={requestRemoval}
          onLongPress={requestRemoval}
          onPress={openProject}
        >
          <ProjectThumbnails project={project} shouldLoad={hasBeenVisible} />
          <View className="flex-row items-center gap-2.5 py-3 pl-3.5 pr-3">
            <ProviderIcon provider={project.provider} />
            <View className="flex-1">
              <Text variant="headline" numberOfLines={2}>
                {project.name}
              </Text>
              <Text variant="caption" color="textMuted">
                {[widgetCount, fetchTime, !isWide && sharedLabel].filter(Boolean).join(' · ')}
              </Text>
              {syncMark && (
                <View className="flex-row items-center gap-1 pt-0.5">
                  <Icon name={syncMark.icon} size={15} color={syncMark.color} />
                  <Text
                    variant="caption"
                    weight="semibold"
                    color={syncMark.color}
                    className="shrink"
                  >
                    {t(syncMark.labelKey)}
                  </Text>
                </View>
              )}
            </View>
            {isWide && sharedLabel && <Badge icon="people" label={sharedLabel} />}
            <Icon name="chevron-right" />
          </View>
        </Card>
      </SwipeAction>
      <RemoveProjectSheet
        project={project}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
});
