import { Icon } from '@/components/ui/Icon';
import { ModalPage } from '@/components/ui/ModalPage';
import { Button } from '@/components/ui/Button';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Catalogue } from '@berthbook/domain/catalogues/catalogue';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type TextInput } from 'react-native';

interface CataloguePickerProps {
  title: string;
  catalogue: Catalogue;
  value: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** A searchable list of catalogue names that also accepts the typed text as it is. */
export function CataloguePicker({
  title,
  catalogue,
  value,
  onSelect,
  onClose,
}: CataloguePickerProps): ReactElement {
  const { t } = useTranslation();
  const searchRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [query, setQuery] = useState('');

  const typedText = query.trim();
  const options = catalogue.searchEntries(typedText).map(({ name }) => ({ value: name, label: name }));
  if (typedText && !options.some((option) => option.value.toLowerCase() === typedText.toLowerCase())) {
    options.push({ value: typedText, label: t('form.useTypedText', { text: typedText }) });
  }

  return (
    <ModalPage
      title={title}
      action={
        value ? (
          <Button variant="link" className="px-2" label={t('form.clearValue')} onPress={() => onSelect('')} />
        ) : null
      }
      onShow={() => searchRef.current?.focus()}
      onClose={onClose}
    >
      <View className="w-full max-w-column flex-1 gap-2 self-center px-4 pt-4">
        <SearchBox
          ref={searchRef}
          label={t('form.searchOrType')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => typedText && onSelect(options[0]?.value ?? typedText)}
        />
        <FlatList
          data={options}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={16}
          renderItem={({ item }) => (
            <Touchable
              onPress={() => onSelect(item.value)}
              className="flex-row items-center gap-2 border-b border-hairline px-1 py-3"
            >
              <Text className="flex-1">{item.label}</Text>
              {item.value === value && <Icon icon={Check} color="link" />}
            </Touchable>
          )}
        />
      </View>
    </ModalPage>
  );
}
