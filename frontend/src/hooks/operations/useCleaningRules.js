import { listCleaningSettings, parseDisabledRules } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useRecordActions } from '../records/useRecordActions';
import { useSession } from '../useSession';

/** The rules that are off for the harvest of a layer choice, and `switchRule(rule, isEnabled)`. */
export function useCleaningRules({ field, cleaningSettings }, { period, selection }) {
  const { user } = useSession();
  const { saveRecord } = useRecordActions(field);
  const disabledRules = parseDisabledRules(selection.disabledRules);
  const saving = useMutation({
    mutationFn(rules) {
      // Only its author writes a record, so another member's choice is outdated by a new one.
      const [current] = listCleaningSettings(cleaningSettings, period);
      const base = current?.createdBy === user.uid ? current : undefined;
      const content = { dayKey: base?.dayKey ?? period.firstDayKey, disabledRules: rules.join() };
      return saveRecord('cleaningSettings', content, base);
    },
  });
  return {
    disabledRules,
    switchRule: (rule, isEnabled) =>
      saving.mutate(
        isEnabled ? disabledRules.filter((other) => other !== rule) : [...disabledRules, rule],
      ),
    saveError: saving.error,
  };
}
