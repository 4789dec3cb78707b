import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import licenses from '@/assets/licenses.json';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/theme';

export function LicensesPage() {
  const { t } = useTranslation();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen header={<Header title={t('settings.licenses')} />}>
      <Card style={styles.card}>
        {licenses.packages.map(({ name, license, textIndex }) => {
          const isExpanded = name === expandedName;
          return (
            <View key={name}>
              <ListRow
                title={name}
                subtitle={license}
                aria-expanded={isExpanded}
                trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
                onPress={() => setExpandedName(isExpanded ? null : name)}
              />
              {isExpanded && (
                <Text variant="caption" color="textSecondary" style={styles.licenseText}>
                  {licenses.texts[textIndex]}
                </Text>
              )}
            </View>
          );
        })}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  licenseText: { paddingBottom: SPACING.md },
});
