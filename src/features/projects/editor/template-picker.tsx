import { StyleSheet, View } from 'react-native';

import {
  listTemplateServices,
  PROJECT_TEMPLATES,
  type ProjectTemplate,
  type ProjectTemplateId,
} from '@/domain/catalog/project-templates';
import { formatCount } from '@/domain/format-count';
import { ServiceLogo } from '@/features/catalog/service-logo';
import {
  Card,
  IconTile,
  playSelectionHaptic,
  PressableScale,
  radii,
  sizes,
  spacing,
  SystemIcon,
  Text,
  useColors,
  useIsLargeText,
  type IconName,
  type TileColor,
} from '@/ui';

const TEMPLATE_TILES: Record<ProjectTemplateId | 'blank', { icon: IconName; color: TileColor }> = {
  'saas-starter': { icon: 'rocket', color: 'indigo' },
  'e-commerce': { icon: 'cart', color: 'orange' },
  'quick-mvp': { icon: 'bolt', color: 'teal' },
  blank: { icon: 'document', color: 'gray' },
};

interface TemplateOptionProps {
  template: ProjectTemplate | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function TemplateOption({ template, isSelected, onPress }: TemplateOptionProps) {
  const colors = useColors();
  const flexBasis = useIsLargeText() ? '100%' : '45%';
  const name = template?.name ?? 'Blank';
  const borderColor = isSelected ? colors.accent : colors.card;
  return (
    <PressableScale
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { flexBasis, borderColor, backgroundColor: colors.card }]}
    >
      <View style={styles.optionIcons}>
        <IconTile {...TEMPLATE_TILES[template?.id ?? 'blank']} />
        {isSelected && <SystemIcon name="checkCircle" color="accent" />}
      </View>
      <Text isBold>{name}</Text>
      <Text variant="footnote" color="secondaryText">
        {template ? formatCount(template.serviceIds.length, 'service') : 'From scratch'}
      </Text>
    </PressableScale>
  );
}

function TemplateServices({ template }: { template: ProjectTemplate }) {
  return (
    <Card isPadded>
      <Text variant="footnote" color="secondaryText">
        {template.description}
      </Text>
      <View style={styles.services}>
        {listTemplateServices(template).map((service) => (
          <View key={service.id} style={styles.service}>
            <ServiceLogo service={service} size={sizes.smallLogo} />
            <Text variant="label">{service.name}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

interface TemplatePickerProps {
  /** Undefined is a blank project. */
  value: ProjectTemplate | undefined;
  onChange: (template: ProjectTemplate | undefined) => void;
}

export function TemplatePicker({ value, onChange }: TemplatePickerProps) {
  return (
    <>
      <View role="radiogroup" aria-label="Start from" style={styles.options}>
        {[...PROJECT_TEMPLATES, undefined].map((template) => (
          <TemplateOption
            key={template?.id ?? 'blank'}
            template={template}
            isSelected={template === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(template);
            }}
          />
        ))}
      </View>
      {value && <TemplateServices template={value} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: 2,
  },
  optionIcons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
  services: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
  service: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
