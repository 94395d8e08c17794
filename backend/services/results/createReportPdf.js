import pdfmake from 'pdfmake';
import fonts from 'pdfmake/fonts/Roboto.js';
import { MAP_WIDTH, drawReportMap } from './drawReportMap.js';

const COLORS = {
  title: '#012B13',
  heading: '#15803D',
  text: '#111827',
  label: '#374151',
  line: '#E5E7EB',
};
const PAGE_MARGIN = 36;
const FONT_SIZE = 8.5;
/** pdfmake drops the lines that end below `maxHeight`. This fits one line of any text, and not two. */
const ONE_LINE_HEIGHT = 15;
/** Of Roboto at `FONT_SIZE`, with a reserve for capitals. */
const MEAN_CHARACTER_WIDTH = 4.3;

const ROTATION_COLUMNS = [{ width: 30 }, { width: 251 }];
const SECTION_COLUMNS = [{ width: 104 }, { width: 112, alignment: 'right' }];
const JOB_COLUMNS = [
  { width: 70 },
  { width: 80 },
  { width: 311, isMultiline: true },
  { width: 50, alignment: 'right' },
];

pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fonts.Roboto).includes(path));

/** A text of one line, so that the row limits keep a table beside the map. */
function createLine(text, width, options) {
  const maxLength = Math.floor(width / MEAN_CHARACTER_WIDTH);
  const line = text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
  return { text: line, maxHeight: ONE_LINE_HEIGHT, ...options };
}

const formatName = ({ name }) => name.replace(/\s+/g, ' ');

const createHeading = (text) => ({ text, style: 'heading', maxHeight: ONE_LINE_HEIGHT });

/** A row's last cell spans the remaining columns. */
function createTable({ title, rows }, columns) {
  const createRow = (texts) =>
    columns.map(({ width, alignment, isMultiline }, index) => {
      if (index >= texts.length) return '';
      const spanned = index === texts.length - 1 ? columns.slice(index) : [{ width }];
      const spannedWidth = spanned.reduce((total, column) => total + column.width, 0);
      const color = index === 0 ? COLORS.label : COLORS.text;
      const options = { alignment, color, colSpan: spanned.length };
      const text = texts[index].replace(/[^\S\u00A0]+/g, ' ');
      return isMultiline ? { text, ...options } : createLine(text, spannedWidth, options);
    });
  return [
    createHeading(title),
    {
      table: {
        widths: columns.map(({ width }) => width),
        body: rows.map(createRow),
        dontBreakRows: true,
      },
      layout: {
        hLineWidth: () => 0.4,
        hLineColor: () => COLORS.line,
        vLineWidth: () => 0,
        paddingLeft: (index) => (index === 0 ? 0 : 4),
        paddingRight: () => 0,
        paddingTop: () => 0.8,
        paddingBottom: () => 0.8,
      },
    },
  ];
}

function createPage({ subtitle, map, rotation, sections, jobs }, field, noDataLabel) {
  return [
    { text: formatName(field), fontSize: 16, bold: true, color: COLORS.title },
    { text: subtitle, fontSize: 10, color: COLORS.label, maxHeight: ONE_LINE_HEIGHT },
    {
      columnGap: 18,
      columns: [
        {
          width: MAP_WIDTH,
          stack: [
            createHeading(map?.title ?? ' '),
            ...drawReportMap(field, map, noDataLabel),
            ...createTable(rotation, ROTATION_COLUMNS),
          ],
        },
        { stack: sections.flatMap((section) => createTable(section, SECTION_COLUMNS)) },
      ],
    },
    ...createTable(jobs, JOB_COLUMNS),
  ];
}

/** Resolves to the base64 PDF of a `reportSchema` value. `fields` has the field of each page. */
export function createReportPdf({ title, footer, noDataLabel, pages }, fields) {
  const document = pdfmake.createPdf({
    info: { title, creator: 'Barázda' },
    pageSize: 'A4',
    pageMargins: PAGE_MARGIN,
    defaultStyle: { fontSize: FONT_SIZE, color: COLORS.text },
    styles: {
      heading: { fontSize: 10.5, bold: true, color: COLORS.heading, margin: [0, 8, 0, 3] },
    },
    content: pages.map((page, index) => ({
      section: createPage(page, fields[index], noDataLabel),
      // It names the field, whose jobs may continue on another page.
      footer: (pageNumber, pageCount) => ({
        columns: [
          { text: `${footer} · ${formatName(fields[index])}` },
          { text: `${pageNumber} / ${pageCount}`, alignment: 'right', width: 'auto' },
        ],
        color: COLORS.label,
        margin: [PAGE_MARGIN, 4],
      }),
    })),
  });
  return document.getBase64();
}
