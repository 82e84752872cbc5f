import type { MenuImportPreview } from '@restaurant-finder/domain';
import { detect } from 'chardet';
import iconv from 'iconv-lite';

import { parseMenu, rejectMenu } from './parse-menu';

export function parseMenuFile(bytes: Buffer, defaultSectionName: string): MenuImportPreview {
  const encoding = detect(bytes);
  if (!encoding || !iconv.encodingExists(encoding)) return rejectMenu('not_text');
  return parseMenu(iconv.decode(bytes, encoding), defaultSectionName);
}
