import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export function SearchBox(props: InputBoxProps): ReactElement {
  const { t } = useTranslation();
  const accessory = props.value ? (
    <IconButton icon={X} label={t('common.clearSearch')} onPress={() => props.onChangeText?.('')} />
  ) : (
    <View className="px-3">
      <Icon icon={Search} color="muted" />
    </View>
  );
  return (
    <InputBox
      role="searchbox"
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      accessory={accessory}
      {...props}
    />
  );
}
