import { Image } from 'expo-image';
import { type ReactElement, useId } from 'react';
import { Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { FONT_NAMES } from '@/constants/fonts';
import { formatPath } from '@/engine/scene/paths';
import type { Frame, GradientNode, PathNode, SceneNode, TapTargetNode } from '@/engine/scene/scene';

interface FrameStyle {
  readonly position: 'absolute';
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

interface SceneNodeViewProps {
  readonly node: Exclude<SceneNode, TapTargetNode>;
}

export function getFrameStyle({ x, y, width, height }: Frame): FrameStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

function PathView({ node }: { readonly node: PathNode }): ReactElement {
  const { frame, color, opacity, strokeWidth, backgroundColor } = node;
  const isStroked = strokeWidth !== undefined;
  return (
    <View style={{ ...getFrameStyle(frame), opacity, backgroundColor }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${frame.width} ${frame.height}`}>
        <Path
          d={formatPath(node.commands)}
          fill={isStroked ? 'none' : color}
          stroke={isStroked ? color : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function GradientView({ node }: { readonly node: GradientNode }): ReactElement {
  const { frame, color, opacity, stops } = node;
  const gradientId = useId();
  return (
    <View style={{ ...getFrameStyle(frame), opacity }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map((stop, index) => (
              <Stop key={index} offset={stop.offset} stopColor={color} stopOpacity={stop.opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={frame.width} height={frame.height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function SceneNodeView({ node }: SceneNodeViewProps): ReactElement {
  const frameStyle = getFrameStyle(node.frame);
  switch (node.type) {
    case 'rect':
      return (
        <View
          style={{
            ...frameStyle,
            backgroundColor: node.color,
            borderRadius: node.cornerRadius,
            opacity: node.opacity,
          }}
        />
      );
    case 'gradient':
      return <GradientView node={node} />;
    case 'text':
      return (
        <Text
          allowFontScaling={false}
          numberOfLines={node.lineCount}
          style={{
            ...frameStyle,
            color: node.color,
            opacity: node.opacity,
            fontFamily: FONT_NAMES[node.fontFamily][node.fontWeight],
            fontSize: node.fontSize,
            lineHeight: node.lineHeight,
            textAlign: node.align,
            includeFontPadding: false,
          }}
        >
          {node.text}
        </Text>
      );
    case 'image':
      return (
        <Image
          source={{ uri: node.image.uri }}
          contentFit="cover"
          style={{ ...frameStyle, borderRadius: node.cornerRadius }}
        />
      );
    case 'path':
      return <PathView node={node} />;
  }
}
