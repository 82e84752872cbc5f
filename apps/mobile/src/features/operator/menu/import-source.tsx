import { MAX_MENU_FILE_BYTES } from '@restaurant-finder/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useAdapters } from '@/adapters/context';
import type { MenuImportMutation } from '@/api/venue-content';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError } from '@/components/field-error';
import { FormBody } from '@/components/form-body';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useIsOffline } from '@/state/use-connection';

import { SaveFooter } from '../editor/save-footer';
import { ImportErrors } from './import-errors';

const EXAMPLE_ROWS = ['header', 'first', 'second'] as const;

interface ImportSourceProps {
  menuImport: MenuImportMutation;
  pastedText: string;
  onChangeText: (text: string) => void;
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {EXAMPLE_ROWS.map((row) => (
        <Row key={row} accessible gap="xs">
          {t(`operator.import.example.${row}`)
            .split('|')
            .map((cell, index) => (
              <Text
                key={index}
                variant={row === 'header' ? 'label' : 'caption'}
                maxFontSizeMultiplier={1.2}
                style={{ flex: index < 2 ? 3 : 2 }}
              >
                {cell}
              </Text>
            ))}
        </Row>
      ))}
    </Card>
  );
}

/** Takes a file or pasted text, and shows the errors of an import that found no dish. */
export function ImportSource({
  menuImport,
  pastedText,
  onChangeText,
}: ImportSourceProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const isOffline = useIsOffline();
  const [fileError, setFileError] = useState<string>();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function parseContent(content: string, encoding: 'text' | 'base64'): void {
    Keyboard.dismiss();
    // The errors appear at the top.
    menuImport.mutate(
      { content, encoding },
      { onSuccess: () => scrollRef.current?.scrollTo({ y: 0 }) },
    );
  }

  async function importFile(): Promise<void> {
    setFileError(undefined);
    try {
      const file = await files.pickTextFile();
      if (!file) return;
      if (file.sizeBytes > MAX_MENU_FILE_BYTES)
        setFileError(t('operator.import.fileTooLarge', { kilobytes: MAX_MENU_FILE_BYTES / 1000 }));
      else parseContent(encodeBase64(await file.readBytes()), 'base64');
    } catch {
      setFileError(t('operator.import.fileUnreadable'));
    }
  }

  return (
    <FormBody
      scrollRef={scrollRef}
      footer={
        <SaveFooter
          mutation={menuImport}
          label={t('operator.import.showPreview')}
          onSave={() => parseContent(pastedText, 'text')}
        />
      }
    >
      <ImportErrors errors={menuImport.data?.errors ?? []} />
      <Column gap="md">
        <Text color="textSecondary">{t('operator.import.introduction')}</Text>
        <ExampleTable />
        <Text variant="secondary" color="textSecondary">
          {t('operator.import.columns')}
        </Text>
      </Column>
      <Column gap="sm">
        <Button
          variant="secondary"
          icon={FileSpreadsheet}
          label={t('operator.import.pickFile')}
          isDisabled={isOffline || menuImport.isPending}
          onPress={importFile}
        />
        <FieldError message={fileError} />
      </Column>
      <TextField
        label={t('operator.import.paste')}
        placeholder={t('operator.import.pastePlaceholder')}
        value={pastedText}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        numberOfLines={6}
      />
    </FormBody>
  );
}
