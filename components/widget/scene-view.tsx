import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getFrameStyle, SceneNodeView } from '@/components/widget/scene-node-view';
import {
  type Scene,
  type TapTargetNode,
  WIDGET_CORNER_RADIUS,
  type WidgetAction,
} from '@/engine/scene/scene';

interface SceneViewProps {
  readonly scene: Scene;
  /** Without it, the widget is a picture that ignores touches. */
  readonly onAction?: (action: WidgetAction) => void;
  /** Scales the widget and its layout box. Default 1. */
  readonly scale?: number;
}

interface TapTargetsProps {
  readonly scene: Scene;
  readonly onAction: (action: WidgetAction) => void;
}

/** The body's button lies below the others as their sibling, since buttons cannot be nested. */
function TapTargets({ scene, onAction }: TapTargetsProps): ReactElement[] {
  const bodyTarget: TapTargetNode = {
    type: 'tapTarget',
    frame: { x: 0, y: 0, ...scene.size },
    action: { type: 'openLink', url: scene.link },
    accessibilityLabel: scene.accessibilitySummary,
  };
  const targets = [bodyTarget, ...scene.nodes.filter((node) => node.type === 'tapTarget')];
  return targets.map((target, index) => (
    <Pressable
      key={index}
      accessibilityRole="button"
      accessibilityLabel={target.accessibilityLabel}
      onPress={() => onAction(target.action)}
      style={getFrameStyle(target.frame)}
    >
      {({ pressed }) => pressed && <View style={styles.pressedOverlay} />}
    </Pressable>
  ));
}

/** Draws a scene in the app exactly as the home screen does. */
export function SceneView({ scene, onAction, scale = 1 }: SceneViewProps): ReactElement {
  const { size, backgroundColor, backgroundImage } = scene;
  const isInert = onAction === undefined;
  const boxStyle = {
    width: size.width * scale,
    height: size.height * scale,
    borderRadius: WIDGET_CORNER_RADIUS * scale,
  };
  return (
    <View
      testID="widget-scene"
      accessible={isInert}
      accessibilityRole={isInert ? 'image' : undefined}
      accessibilityLabel={isInert ? scene.accessibilitySummary : undefined}
      style={[styles.box, boxStyle]}
    >
      <View style={[styles.canvas, size, { backgroundColor, transform: [{ scale }] }]}>
        <View aria-hidden style={styles.drawing}>
          {backgroundImage && (
            <Image
              source={{ uri: backgroundImage.uri }}
              contentFit="cover"
              style={styles.drawing}
            />
          )}
          {scene.nodes.map(
            (node, index) => node.type !== 'tapTarget' && <SceneNodeView key={index} node={node} />,
          )}
        </View>
        {onAction && <TapTargets scene={scene} onAction={onAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { boxShadow: '0 4px 14px rgba(20, 25, 28, 0.14)' },
  canvas: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderRadius: WIDGET_CORNER_RADIUS,
    overflow: 'hidden',
    transformOrigin: 'left top',
  },
  drawing: { width: '100%', height: '100%', pointerEvents: 'none' },
  // Mid-grey is visible on light and on dark backgrounds.
  pressedOverlay: { flex: 1, borderRadius: 10, backgroundColor: 'rgba(128, 128, 128, 0.2)' },
});
