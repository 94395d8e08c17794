import AppText from './AppText';

export default function SectionTitle(textProps) {
  return <AppText variant="title" role="heading" aria-level={2} {...textProps} />;
}
