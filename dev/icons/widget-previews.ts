// Outlines of the three widgets for Android's widget picker, in points.

const COLOURS = { ink: '#101216', text: '#C9CDD4', well: '#F1F2F4', good: '#0A7340', warning: '#935400' };
const DESTINATION_WIDTHS = [74, 96, 58, 88, 66];

const drawBar = (x: number, y: number, width: number, height: number, colour: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}" fill="${colour}"/>`;

function drawRow(index: number, y: number, widgetWidth: number): string {
  const statusColour = index === 1 ? COLOURS.warning : COLOURS.good;
  const scale = (widgetWidth - 80) / 160;
  const statusWidth = 26 * scale;
  return (
    drawBar(16, y, 34, 9, COLOURS.ink) +
    drawBar(58, y, DESTINATION_WIDTHS[index]! * scale, 9, COLOURS.text) +
    drawBar(widgetWidth - 16 - statusWidth, y, statusWidth, 9, statusColour)
  );
}

function drawSection(y: number, widgetWidth: number): string {
  return (
    drawBar(16, y, widgetWidth - 32, 1, COLOURS.text) +
    drawBar(16, y + 11, 70, 7, COLOURS.ink) +
    drawBar(16, y + 26, 220, 7, COLOURS.text) +
    drawBar(16, y + 41, 160, 7, COLOURS.text)
  );
}

export function drawWidgetPreview(options: { width: number; height: number; rowCount: number; sectionCount: number }) {
  const { width, height, rowCount, sectionCount } = options;
  const rowHeight = 95 / rowCount;
  const parts = [
    `<rect width="${width}" height="${height}" rx="22" fill="#FFFFFF"/>`,
    drawBar(16, 21, 80, 11, COLOURS.ink),
    drawBar(width - 42, 12, 28, 28, COLOURS.well),
    ...Array.from({ length: rowCount }, (_, index) => drawRow(index, 56 + index * rowHeight, width)),
    ...Array.from({ length: sectionCount }, (_, index) => drawSection(160 + index * 62, width)),
  ];
  return { pixelWidth: width * 2, viewBox: `0 0 ${width} ${height}`, markup: parts.join('') };
}
