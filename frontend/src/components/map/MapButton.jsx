import IconButton from '../IconButton';

/** A round button for the `controls` of a MapView. */
export default function MapButton({ icon, isBusy = false, isDisabled = false, ...buttonProps }) {
  return (
    <IconButton
      variant="floating"
      icon={isBusy ? 'hourglass-outline' : icon}
      aria-busy={isBusy}
      isDisabled={isBusy || isDisabled}
      {...buttonProps}
    />
  );
}
