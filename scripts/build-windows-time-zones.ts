// `npm run zones:build`: writes the default IANA name of each Windows time zone. windows-iana
// itself would add every territory and alias to the app's bundle.
import { writeFileSync } from 'node:fs';

import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

const DEFAULT_TERRITORY = '001';

const entries = WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === DEFAULT_TERRITORY).map(
  ({ windowsName, iana }) => [windowsName, iana[0]],
);

writeFileSync(
  'assets/windows-time-zones.json',
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
