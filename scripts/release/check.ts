import { ADAPTER_ENTRIES, findAdapterErrors } from './adapters';
import { findSettingErrors, loadSettings } from './settings';

const errors = [...findSettingErrors(loadSettings('.env')), ...ADAPTER_ENTRIES.flatMap(findAdapterErrors)];

if (errors.length > 0) {
  console.error(['Not ready to release. See docs/releasing.md.', ...errors].join('\n  '));
  process.exitCode = 1;
} else {
  console.log('Every setting and adapter is present.');
}
