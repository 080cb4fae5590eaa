import { router } from 'expo-router';
import { View } from 'react-native';

import { KIT_LABELS } from '@/catalog/templates/template-kits';
import type { Template } from '@/catalog/templates/template.types';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { describeFrequency } from '@/features/programs/templates/template-format';

interface TemplateCardProps {
  template: Template;
  followed: boolean;
  suggested: boolean;
}

export function TemplateCard({
  template,
  followed,
  suggested
}: TemplateCardProps) {
  return (
    <Card
      className="gap-1"
      onPress={() => router.navigate(`/templates/${template.id}`)}
    >
      <Text variant="heading">{template.name}</Text>
      <Text variant="label" tone="secondary">
        {template.audience}
      </Text>
      <View className="flex-row flex-wrap gap-1.5 pt-2">
        {followed && <Badge label="Following" tone="primary" />}
        {suggested && !followed && <Badge label="Best match" tone="primary" />}
        <Badge label={KIT_LABELS[template.kit]} />
        <Badge label={describeFrequency(template)} />
      </View>
    </Card>
  );
}
