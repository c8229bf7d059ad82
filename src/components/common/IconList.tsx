import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { LabelBlock } from './LabelBlock';
import { Row } from './Row';

interface IconListProps {
  items: { icon: IconName; label: string; description?: string }[];
  iconColor?: ColorName;
}

export function IconList({ items, iconColor }: IconListProps): ReactNode {
  return (
    <Column gap="md">
      {items.map(({ icon, label, description }) => (
        <Row key={label} gap="md" style={styles.item}>
          <Icon name={icon} color={iconColor} />
          <LabelBlock label={label} description={description} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
});
