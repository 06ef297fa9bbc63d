import i18n from '../locales/i18n';
import { formatWeekday } from './dates';
import { getOpeningStatus } from './openingHours';

/** @returns {{ tone: string, label: string, detail?: string } | null} Null if the hours are unknown. */
export function describeOpeningStatus(hours) {
  const { state, time, day } = getOpeningStatus(hours);
  if (state === 'unknown') {
    return null;
  }
  const label = i18n.t(`catalog:hours.${state}`);
  if (state === 'closed') {
    const detail =
      day === undefined
        ? i18n.t('catalog:hours.opensAt', { time })
        : i18n.t('catalog:hours.opensOn', { time, day: formatWeekday(day, 'ddd') });
    return { tone: 'danger', label, detail };
  }
  return {
    tone: state === 'closingSoon' ? 'warning' : 'success',
    label,
    detail: time && i18n.t('catalog:hours.until', { time }),
  };
}
