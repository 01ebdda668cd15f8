import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/I18nProvider';

/** Decimal units, as in the storage settings of iOS and Android. */
const BYTES_PER_UNIT = { megabytes: 1e6, gigabytes: 1e9 };

/** Formats a size as "12.4 MB". It rounds up, so that a small file never reads as 0. */
export function useFormatBytes(): (bytes: number) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return (bytes) => {
    const unit = bytes < BYTES_PER_UNIT.gigabytes ? 'megabytes' : 'gigabytes';
    const size = Math.ceil((10 * bytes) / BYTES_PER_UNIT[unit]) / 10;
    return t(`downloads.${unit}`, { size: formats.number(size) });
  };
}

/** Formats an estimate as "about 13 MB", in whole megabytes. */
export function useFormatEstimatedBytes(): (bytes: number) => string {
  const { t } = useTranslation();
  const formatBytes = useFormatBytes();
  const { megabytes } = BYTES_PER_UNIT;
  return (bytes) => t('downloads.about', { size: formatBytes(Math.ceil(bytes / megabytes) * megabytes) });
}
