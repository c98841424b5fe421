const WIDTH = 1500;
const HEIGHT = 2000;
const GROUND_Y = 1250;
const LOG_RADIUS = 85;
const ROW_COUNT = 4;

function drawForest(context: CanvasRenderingContext2D): void {
  const background = context.createLinearGradient(0, 0, 0, HEIGHT);
  background.addColorStop(0, '#c3d8bd');
  background.addColorStop(0.6, '#4f7a3d');
  background.addColorStop(1, '#54402a');
  context.fillStyle = background;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  for (let x = 0; x < WIDTH; x += 60 + Math.random() * 110) {
    const nearness = Math.random();
    context.fillStyle = `rgba(58, 46, 34, ${0.35 + nearness * 0.6})`;
    context.fillRect(x, 0, 18 + nearness * 50, GROUND_Y - 150 + nearness * 150);
  }
}

function drawLog(context: CanvasRenderingContext2D, x: number, y: number): void {
  const rings = [
    ['#5b3d22', 1],
    ['#e2b980', 0.88],
    ['#d6a768', 0.55],
    ['#b9854a', 0.12],
  ] as const;
  for (const [color, scale] of rings) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, LOG_RADIUS * scale, 0, 2 * Math.PI);
    context.fill();
  }
}

/** Returns the data URL of a picture that differs with each call. */
export function drawLogPile(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');

  drawForest(context);
  for (let row = 0; row < ROW_COUNT; row++) {
    const logCount = 7 - row;
    for (let index = 0; index < logCount; index++) {
      const x = WIDTH / 2 + (2 * index - logCount + 1) * LOG_RADIUS;
      drawLog(context, x, GROUND_Y + 180 - row * LOG_RADIUS * Math.sqrt(3));
    }
  }
  return canvas.toDataURL('image/jpeg');
}
