// The library calls these components as plain functions, so they cannot use hooks or return null.
'use no memo';

import type { ReactElement } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type HexColor,
  ImageWidget,
  type ImageWidgetSource,
  OverlapWidget,
  type OverlapWidgetStyle,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { FONT_NAMES } from '@/constants/fonts';
import {
  type Frame,
  type ImageNode,
  type Scene,
  type SceneNode,
  type TextNode,
  WIDGET_CORNER_RADIUS,
  type WidgetAction,
} from '@/engine/scene/scene';
import { formatGradientSvg } from '@/widgets/android/gradient-svg';
import { formatPathSvg } from '@/widgets/android/path-svg';

const RIPPLE_CORNER_RADIUS = 10;

function getFrameStyle({ x, y, width, height }: Frame): OverlapWidgetStyle {
  return { marginLeft: x, marginTop: y, width, height };
}

function formatColor(color: string, opacity = 1): HexColor {
  const alpha = Math.round(opacity * 255).toString(16);
  return `#${color.slice(1)}${alpha.padStart(2, '0')}`;
}

function getClickProps(action: WidgetAction): ClickActionProps {
  return action.type === 'openLink'
    ? { clickAction: 'OPEN_URI', clickActionData: { uri: action.url } }
    : { clickAction: 'WIDGET_ACTION', clickActionData: { actionJson: JSON.stringify(action) } };
}

/** A TextView adds font padding and clips to its parent, so it is centred in a taller box. */
function TextNodeWidget({ node }: { readonly node: TextNode }): ReactElement {
  const { frame, lineHeight } = node;
  const box = { ...frame, y: frame.y - lineHeight / 2, height: frame.height + lineHeight };
  return (
    <FlexWidget style={{ ...getFrameStyle(box), justifyContent: 'center' }}>
      <TextWidget
        text={node.text}
        maxLines={node.lineCount}
        truncate="END"
        allowFontScaling={false}
        style={{
          width: 'match_parent',
          color: formatColor(node.color, node.opacity),
          fontFamily: FONT_NAMES[node.fontFamily][node.fontWeight],
          fontSize: node.fontSize,
          lineHeight,
          textAlign: node.align,
        }}
      />
    </FlexWidget>
  );
}

/** The library stretches the bitmap to `imageWidth` × `imageHeight` before it crops. */
function CroppedImage({ frame, image, cornerRadius }: Omit<ImageNode, 'type'>): ReactElement {
  const coverScale = Math.max(frame.width / image.width, frame.height / image.height);
  return (
    <OverlapWidget
      style={{ ...getFrameStyle(frame), borderRadius: cornerRadius, overflow: 'hidden' }}
    >
      <ImageWidget
        // The native code reads file URIs, which the library's type omits.
        image={image.uri as ImageWidgetSource}
        imageWidth={Math.ceil(image.width * coverScale)}
        imageHeight={Math.ceil(image.height * coverScale)}
        resizeMode="cover"
        style={{ width: 'match_parent', height: 'match_parent' }}
      />
    </OverlapWidget>
  );
}

function NodeWidget({ node }: { readonly node: SceneNode }): ReactElement {
  const frameStyle = getFrameStyle(node.frame);
  switch (node.type) {
    case 'rect':
      return (
        <OverlapWidget
          style={{
            ...frameStyle,
            backgroundColor: formatColor(node.color, node.opacity),
            borderRadius: node.cornerRadius,
          }}
        />
      );
    case 'gradient':
      return <SvgWidget svg={formatGradientSvg(node)} style={frameStyle} />;
    case 'text':
      return <TextNodeWidget node={node} />;
    case 'path':
      return <SvgWidget svg={formatPathSvg(node)} style={frameStyle} />;
    case 'image':
      return <CroppedImage {...node} />;
    case 'tapTarget':
      return (
        <OverlapWidget
          {...getClickProps(node.action)}
          accessibilityLabel={node.accessibilityLabel}
          style={{ ...frameStyle, borderRadius: RIPPLE_CORNER_RADIUS }}
        />
      );
  }
}

export function SceneWidget({ scene }: { readonly scene: Scene }): ReactElement {
  const bounds = { x: 0, y: 0, ...scene.size };
  return (
    <OverlapWidget
      {...getClickProps({ type: 'openLink', url: scene.link })}
      accessibilityLabel={scene.accessibilitySummary}
      style={{
        ...scene.size,
        backgroundColor: formatColor(scene.backgroundColor),
        borderRadius: WIDGET_CORNER_RADIUS,
        overflow: 'hidden',
      }}
    >
      {scene.backgroundImage && (
        <CroppedImage frame={bounds} image={scene.backgroundImage} cornerRadius={0} />
      )}
      {scene.nodes.map((node, index) => (
        <NodeWidget key={index} node={node} />
      ))}
    </OverlapWidget>
  );
}
