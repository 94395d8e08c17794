export default function PageHeading({ title, description, isSuccess = false }) {
  return (
    <div className={isSuccess ? 'heading success' : 'heading'} role="status">
      <title>{`${title} – Barázda`}</title>
      <h1>{title}</h1>
      {description && <p>{description}</p>}
    </div>
  );
}
