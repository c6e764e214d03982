import { FIELD_TYPES, type FormTemplate } from '@waypost/domain/form-template';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFields, FIELD_APPEARANCES } from '../../../components/forms/field-appearance';
import {
  Chip,
  Column,
  IconButton,
  IconTile,
  Row,
  sizes,
  spacing,
  Text,
  TouchableCard,
} from '../../../components/ui';

interface TemplateCardProps {
  template: FormTemplate;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function TemplateCard({
  template: { name, fields },
  onPress,
  onOpenMenu,
}: TemplateCardProps): ReactNode {
  const usedTypes = FIELD_TYPES.filter((type) => fields.some((field) => field.type === type));
  return (
    <View>
      <TouchableCard label={`${name}, ${describeFields(fields)}`} onPress={onPress}>
        <Row gap="md" style={styles.heading}>
          <IconTile name="document-text" color="violet" />
          <Column flex gap="none">
            <Text variant="cardTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary">{describeFields(fields)}</Text>
          </Column>
        </Row>
        <Row wrap>
          {usedTypes.map((type) => (
            <Chip key={type} {...FIELD_APPEARANCES[type]} />
          ))}
        </Row>
      </TouchableCard>
      <View style={styles.menuButton}>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`More actions for ${name}`}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: sizes.touchTarget },
  menuButton: { position: 'absolute', top: spacing.lg, right: spacing.sm },
});
