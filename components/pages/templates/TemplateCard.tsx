import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useLanguage } from '@/components/hooks/useFormatters';
import { SPACING } from '@/constants/theme';
import type { Template } from '@/content/templates';
import { TemplateThumbnail } from './TemplateThumbnail';
import { useTemplateSummary } from './useTemplateSummary';

type Props = { template: Template; isSmall?: boolean; onPress: () => void };

export function TemplateCard({ template, isSmall = false, onPress }: Props) {
  const name = template.names[useLanguage()];
  const summary = useTemplateSummary(template);
  return (
    <Card style={styles.fill}>
      <Touchable label={`${name}, ${summary}`} onPress={onPress} style={styles.target}>
        <TemplateThumbnail templateId={template.id} />
        <View style={[styles.caption, isSmall && styles.smallCaption]}>
          <Text variant={isSmall ? 'label' : 'bodyStrong'}>{name}</Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  target: { flexGrow: 1 },
  caption: { gap: SPACING.xxs, padding: SPACING.md },
  smallCaption: { padding: SPACING.sm },
});
