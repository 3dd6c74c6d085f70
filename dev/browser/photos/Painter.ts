import type { CanvasContext } from './jpeg';

type Fill = string | CanvasGradient;
export type Rectangle = [x: number, y: number, width: number, height: number];

export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 900;

const RUST_COLORS = ['#6b3a1e', '#8a5228', '#1d1611', '#a08462', '#3d2a1c'];

export function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

export function createRectanglePath([x, y, width, height]: Rectangle): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Drawing operations on SVG path strings. The same `seed` gives the same image. */
export class Painter {
  constructor(
    readonly context: CanvasContext,
    private seed: number,
  ) {}

  /** The Park–Miller generator. */
  getRandom(minimum: number, maximum: number): number {
    this.seed = (this.seed * 48271) % 2147483647;
    return minimum + (this.seed / 2147483647) * (maximum - minimum);
  }

  /** Evenly spaced `colors` from the first corner of the rectangle to the opposite one. */
  createGradient([x, y, width, height]: Rectangle, colors: string[]): CanvasGradient {
    const gradient = this.context.createLinearGradient(x, y, x + width, y + height);
    colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
    return gradient;
  }

  fillPath(path: string, fill: Fill, shadowSize = 0): void {
    this.context.save();
    if (shadowSize > 0) {
      Object.assign(this.context, {
        shadowColor: '#000c',
        shadowBlur: shadowSize * 2,
        shadowOffsetY: shadowSize,
      });
    }
    this.context.fillStyle = fill;
    this.context.fill(new Path2D(path), 'evenodd');
    this.context.restore();
  }

  /** Fills with a top-to-bottom gradient. */
  fillRectangle(rectangle: Rectangle, colors: string[], shadowSize = 0): void {
    const gradient = this.createGradient([0, rectangle[1], 0, rectangle[3]], colors);
    this.fillPath(createRectanglePath(rectangle), gradient, shadowSize);
  }

  strokePath(path: string, stroke: Fill, lineWidth: number): void {
    Object.assign(this.context, {
      strokeStyle: stroke,
      lineWidth,
      lineCap: 'round',
      lineJoin: 'round',
    });
    this.context.stroke(new Path2D(path));
  }

  fillText(text: string, x: number, y: number, size: number, color: string): void {
    Object.assign(this.context, { font: `600 ${size}px sans-serif`, fillStyle: color });
    this.context.fillText(text, x, y);
  }

  /** Covers the part of `path` within `bounds` with translucent stains and pits. */
  addRust(path: string, [x, y, width, height]: Rectangle, colors = RUST_COLORS): void {
    const { context } = this;
    context.save();
    context.clip(new Path2D(path), 'evenodd');
    for (let index = 0; index < (width * height) / 70; index += 1) {
      const radius = 0.7 + 26 * this.getRandom(0, 1) ** 14;
      context.globalAlpha = this.getRandom(0.1, 0.5) / Math.sqrt(radius);
      context.fillStyle = colors[index % colors.length]!;
      context.beginPath();
      context.ellipse(
        x + this.getRandom(0, width),
        y + this.getRandom(0, height),
        radius,
        radius * this.getRandom(0.5, 1.8),
        0,
        0,
        2 * Math.PI,
      );
      context.fill();
    }
    context.restore();
  }

  /** An irregular polygon, such as a stone or a spall. */
  createFragmentPath(x: number, y: number, radius: number): string {
    const corners = Array.from({ length: 7 }, (_, index) => {
      const angle = index * 0.9 + this.getRandom(0, 0.6);
      const distance = radius * this.getRandom(0.6, 1.2);
      return `${x + Math.cos(angle) * distance} ${y + Math.sin(angle) * distance * 0.75}`;
    });
    return `M${corners.join('L')}z`;
  }

  /** Runs `draw` with the origin at (`x`, `y`) and lengths multiplied by `scale`. */
  drawAt(x: number, y: number, scale: number, draw: () => void): void {
    this.context.save();
    this.context.transform(scale, 0, 0, scale, x, y);
    draw();
    this.context.restore();
  }
}
