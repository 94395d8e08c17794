import { COLORS } from '../constants/theme';
import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

/** A ListRow that toggles. `role="radio"` draws a radio button. */
export default function CheckboxRow({ isChecked, onChange, role = 'checkbox', ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={ICONS[role][isChecked ? 1 : 0]}
          size={24}
          color={isChecked ? COLORS.primary : COLORS.secondary}
        />
      }
      {...rowProps}
    />
  );
}
