import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { LabelBlock } from './LabelBlock';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Colours the icon and the label, for a destructive action. */
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A row that opens another screen or a dialog. */
export function LinkRow({
  label,
  description,
  icon,
  color,
  style,
  onPress,
}: LinkRowProps): ReactNode {
  return (
    <Touchable aria-label={joinLabels(label, description)} onPress={onPress} style={style}>
      <Row gap="md">
        {icon && <Icon name={icon} color={color} />}
        <LabelBlock label={label} description={description} color={color} />
        <Icon name="chevron-forward" size={18} color="mutedText" />
      </Row>
    </Touchable>
  );
}
