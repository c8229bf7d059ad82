import { useTranslation } from 'react-i18next';
import type { ContextField, ContextValues } from '../types/context';
import { useFormatter } from './useFormatter';

type Unit = 'hPa' | 'celsius' | 'milliseconds' | 'bpm' | 'kcal';
type ContextFormatter = (field: ContextField, value: ContextValues[ContextField]) => string;

/** Returns a function that formats the value of a context field with its unit. */
export function useContextFormatter(): ContextFormatter {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatPercent } = useFormatter();

  function formatQuantity(value: number, unit: Unit, fractionDigitCount = 0): string {
    return t(`context.units.${unit}`, { value: formatNumber(value, fractionDigitCount) });
  }

  function formatDelta(value: number, unit: Unit): string {
    return (Number(value.toFixed(1)) > 0 ? '+' : '') + formatQuantity(value, unit, 1);
  }

  function formatMeasurement(field: ContextField, value: number): string {
    switch (field) {
      case 'pressureHpa':
        // Forecasts write pressure without a thousands separator.
        return t('context.units.hPa', { value: Math.round(value) });
      case 'pressureDelta3h':
      case 'pressureDelta6h':
      case 'pressureDelta12h':
      case 'pressureDelta24h':
        return formatDelta(value, 'hPa');
      case 'tempC':
        return formatQuantity(value, 'celsius', 1);
      case 'wristTempDeltaC':
        return formatDelta(value, 'celsius');
      case 'humidity':
        return formatPercent(value / 100);
      case 'sleepEfficiency':
        return formatPercent(value);
      case 'sleepMin':
      case 'deepMin':
      case 'remMin':
      case 'wakeTimeSdMin':
        return formatDuration(value);
      case 'hrvSdnnMs':
      case 'hrvRmssdMs':
        return formatQuantity(value, 'milliseconds');
      case 'restingHr':
        return formatQuantity(value, 'bpm');
      case 'activeKcal24h':
        return formatQuantity(value, 'kcal');
      default:
        return formatNumber(value);
    }
  }

  return (field, value) => {
    switch (typeof value) {
      case 'number':
        return formatMeasurement(field, value);
      case 'boolean':
        return t(value ? 'common.yes' : 'common.no');
      case 'string':
        return t(`catalog.cyclePhases.${value}`);
      default:
        return t('context.unknownValue');
    }
  };
}
