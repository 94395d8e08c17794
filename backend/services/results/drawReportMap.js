import {
  DomainError,
  NO_DATA_CLASS,
  REPORT_NO_DATA_CHARACTER,
  buildClassPaths,
  buildGrid,
  buildGridClipPath,
} from '@barazda/core';

export const MAP_WIDTH = 285;
const MAP_HEIGHT = 225;
const NO_DATA_COLOR = '#C4C8CE';
const BLANK_COLOR = '#DCFCE7';
const OUTLINE_COLOR = '#111827';
const SWATCH_SIZE = 8;

function formatCellPaths(grid, { classes, colors }) {
  if (classes.length !== grid.cellCount) {
    const message = `map.classes has ${classes.length} cells, and the grid ${grid.cellCount}.`;
    throw new DomainError('exportDataChanged', message);
  }
  const classIndexes = Uint8Array.from(classes, (character) =>
    character === REPORT_NO_DATA_CHARACTER ? NO_DATA_CLASS : Number(character),
  );
  return buildClassPaths(grid, classIndexes)
    .map(
      ({ classIndex, path }) => `<path d="${path}" fill="${colors[classIndex] ?? NO_DATA_COLOR}"/>`,
    )
    .join('');
}

function formatMapSvg(field, map) {
  const grid = buildGrid(field.boundary, field.cellSizeM);
  const { columnCount, rowCount } = grid;
  const scale = 0.98 * Math.min(MAP_WIDTH / columnCount, MAP_HEIGHT / rowCount);
  const [left, top] = [(MAP_WIDTH - scale * columnCount) / 2, (MAP_HEIGHT - scale * rowCount) / 2];
  const outline = buildGridClipPath(grid);
  return `<svg width="${MAP_WIDTH}" height="${MAP_HEIGHT}" viewBox="0 0 ${MAP_WIDTH} ${MAP_HEIGHT}">
<g transform="matrix(${scale} 0 0 ${scale} ${left} ${top})">
<clipPath id="field"><path d="${outline}"/></clipPath>
<g clip-path="url(#field)">${map ? formatCellPaths(grid, map) : ''}</g>
<path d="${outline}" fill="${map ? 'none' : BLANK_COLOR}" stroke="${OUTLINE_COLOR}" stroke-width="${0.8 / scale}"/>
</g></svg>`;
}

const createSwatch = (color, x, w) => ({ type: 'rect', x, y: 1, w, h: SWATCH_SIZE, color });

/** Each label marks the boundary between two classes. */
function createLegend({ colors, labels, classes }, noDataLabel) {
  const classWidth = MAP_WIDTH / colors.length;
  const labelInset = MAP_WIDTH / (labels.length + 1) / 2;
  const noDataRow = {
    columns: [
      { canvas: [createSwatch(NO_DATA_COLOR, 0, SWATCH_SIZE)], width: 1.5 * SWATCH_SIZE },
      { text: noDataLabel },
    ],
    columnGap: 0,
  };
  return [
    {
      canvas: colors.map((color, index) => createSwatch(color, index * classWidth, classWidth)),
      marginTop: 6,
    },
    {
      columns: labels.map((text) => ({ text, width: 2 * labelInset, noWrap: true })),
      columnGap: 0,
      alignment: 'center',
      margin: [labelInset, 2, 0, 2],
    },
    ...(classes.includes(REPORT_NO_DATA_CHARACTER) ? [noDataRow] : []),
  ];
}

/** The pdfmake nodes of a field's map and legend. Without `map`, the field is an outline. */
export const drawReportMap = (field, map, noDataLabel) => [
  { svg: formatMapSvg(field, map), width: MAP_WIDTH, height: MAP_HEIGHT },
  ...(map ? createLegend(map, noDataLabel) : []),
];
