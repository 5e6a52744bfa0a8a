import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Search}
      label={t('search.title')}
      onPress={() => router.navigate('/search')}
    />
  );
}
