import type { Locale, MenuImportPreview, User } from '@restaurant-finder/domain';

import { enforceRateLimit } from '../api/rate-limit';
import type { Dependencies } from '../dependencies';
import { parseMenu } from './parse-menu';
import { parseMenuFile } from './parse-menu-file';

const IMPORTS_PER_USER = { name: 'menus.import', maxRequestsPerHour: 120 };
const DEFAULT_SECTION_NAMES: Record<Locale, string> = { de: 'Speisekarte', en: 'Menu' };

export async function previewMenuImport(
  dependencies: Dependencies,
  user: User,
  { content, encoding }: { content: string; encoding: 'text' | 'base64' },
): Promise<MenuImportPreview> {
  await enforceRateLimit(dependencies, IMPORTS_PER_USER, user.id);
  const sectionName = DEFAULT_SECTION_NAMES[user.locale];
  return encoding === 'text'
    ? parseMenu(content, sectionName)
    : parseMenuFile(Buffer.from(content, 'base64'), sectionName);
}
