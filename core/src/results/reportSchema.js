import { array, object, string } from 'yup';

/** The rotation and sections fit beside the map, where a title takes two rows. Jobs flow on. */
export const REPORT_LIMITS = {
  pageCount: 300,
  textLength: 200,
  rotationRowCount: 5,
  sectionRowCount: 31,
  jobRowCount: 400,
  jobTextLength: 2000,
};

/** In a map's `classes`, which has one character per cell: its class index, or this. */
export const REPORT_NO_DATA_CHARACTER = '.';

const MAX_CLASS_COUNT = 10;

const textSchema = string().defined().max(REPORT_LIMITS.textLength);

const createTableSchema = (maxColumnCount, maxRowCount, cellSchema = textSchema) =>
  object({
    title: textSchema,
    rows: array(array(cellSchema).required().min(1).max(maxColumnCount))
      .required()
      .min(1)
      .max(maxRowCount),
  });

const pageSchema = object({
  fieldId: string()
    .required()
    .matches(/^[\w-]{1,128}$/),
  subtitle: textSchema,
  map: object({
    title: textSchema,
    classes: string()
      .required()
      .matches(/^[\d.]+$/),
    colors: array(
      string()
        .required()
        .matches(/^#[\dA-F]{6}$/i),
    )
      .required()
      .min(1)
      .max(MAX_CLASS_COUNT),
    labels: array(textSchema).required().max(MAX_CLASS_COUNT),
  }).default(undefined),
  rotation: createTableSchema(2, REPORT_LIMITS.rotationRowCount),
  sections: array(createTableSchema(2, REPORT_LIMITS.sectionRowCount)).required().max(10),
  jobs: createTableSchema(
    4,
    REPORT_LIMITS.jobRowCount,
    textSchema.max(REPORT_LIMITS.jobTextLength),
  ),
});

/** A report's finished texts, in the user's language and units. It holds no layout and no address. */
export const reportSchema = object({
  title: textSchema,
  footer: textSchema,
  noDataLabel: textSchema,
  pages: array(pageSchema).required().min(1).max(REPORT_LIMITS.pageCount),
}).strict();
