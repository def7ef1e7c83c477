import type { FontFamily, TextAlign, WidgetSize } from '@/engine/configuration';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A rectangle in points, measured from the widget's top left corner. */
export interface Frame extends Size {
  readonly x: number;
  readonly y: number;
}

/** Preview sizes. A home screen passes the size that the system reports. */
export const WIDGET_SIZES: Record<WidgetSize, Size> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

export const WIDGET_CORNER_RADIUS = 22;

export type ColorScheme = 'light' | 'dark';
export type FontWeight = 'regular' | 'medium' | 'bold';

/** A downsampled image on the device, with its size in pixels. */
export interface LocalImage extends Size {
  readonly uri: string;
}

export type WidgetAction =
  | { readonly type: 'selectView'; readonly viewId: string }
  | { readonly type: 'selectPage'; readonly pageIndex: number }
  | { readonly type: 'flip' }
  | { readonly type: 'refresh' }
  | {
      readonly type: 'toggleCell';
      readonly viewId: string;
      readonly rowId: string;
      readonly slot: string;
    }
  | { readonly type: 'openLink'; readonly url: string };

export type PathCommand =
  | readonly ['M', number, number]
  | readonly ['L', number, number]
  | readonly ['C', number, number, number, number, number, number]
  | readonly ['Z'];

interface PaintedNode {
  readonly frame: Frame;
  /** `#RRGGBB` */
  readonly color: string;
  readonly opacity: number;
  /** Replaces `opacity` in iOS's tinted mode, which draws every node in one colour. */
  readonly tintedOpacity?: number;
}

export interface RectNode extends PaintedNode {
  readonly type: 'rect';
  readonly cornerRadius: number;
}

export interface GradientStop {
  /** From 0 at the frame's top to 1 at its bottom. */
  readonly offset: number;
  /** Multiplies the node's opacity. */
  readonly opacity: number;
}

/** A rectangle whose opacity varies from top to bottom. */
export interface GradientNode extends PaintedNode {
  readonly type: 'gradient';
  /** In ascending order of offset. The first and the last extend to the frame's edges. */
  readonly stops: readonly GradientStop[];
}

/** The frame is `lineCount` × `lineHeight` high. The platform truncates the text inside it. */
export interface TextNode extends PaintedNode {
  readonly type: 'text';
  readonly text: string;
  readonly fontFamily: FontFamily;
  readonly fontWeight: FontWeight;
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly lineCount: number;
  readonly align: TextAlign;
}

export interface PathNode extends PaintedNode {
  readonly type: 'path';
  /** Coordinates are relative to the frame, which contains the whole stroke. */
  readonly commands: readonly PathCommand[];
  /** Strokes the path with round caps and joins. Without it the path is filled (nonzero rule). */
  readonly strokeWidth?: number;
  /** Fills the frame behind the path, and keeps both colours in tinted mode, as a QR code needs. */
  readonly backgroundColor?: string;
}

/** The image covers the frame and is cropped to it. */
export interface ImageNode {
  readonly type: 'image';
  readonly frame: Frame;
  readonly image: LocalImage;
  readonly cornerRadius: number;
}

export interface TapTargetNode {
  readonly type: 'tapTarget';
  readonly frame: Frame;
  readonly action: WidgetAction;
  readonly accessibilityLabel: string;
}

export type SceneNode = RectNode | GradientNode | TextNode | PathNode | ImageNode | TapTargetNode;

/** Everything that a renderer needs to draw a widget. It is plain JSON. */
export interface Scene {
  readonly size: Size;
  readonly backgroundColor: string;
  /** Covers the widget, above the background colour and below the nodes. */
  readonly backgroundImage: LocalImage | null;
  /** Opened by a tap outside every tap target. */
  readonly link: string;
  readonly accessibilitySummary: string;
  /** In drawing order. */
  readonly nodes: readonly SceneNode[];
}
