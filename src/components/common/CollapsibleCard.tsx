import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Column';
import { HintText } from './HintText';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface CollapsibleCardProps {
  title: string;
  /** Describes the content while the card is collapsed. */
  summary?: string;
  isInitiallyExpanded?: boolean;
  /** Keeps the content visible, for example while it holds a validation error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

export function CollapsibleCard({
  title,
  summary = '',
  isInitiallyExpanded = false,
  isForcedOpen = false,
  children,
}: CollapsibleCardProps): ReactNode {
  const [isToggledOpen, setIsToggledOpen] = useState(isInitiallyExpanded);
  const isExpanded = isToggledOpen || isForcedOpen;

  return (
    <Card>
      <Touchable
        aria-label={isExpanded ? title : joinLabels(title, summary)}
        aria-expanded={isExpanded}

        onPress={() => setIsToggledOpen(!isExpanded)}
        style={styles.header}
      >
        <Row>
          <Column isFlexible gap="xs">
            <AppText variant="overline" color="accentText">
              {title}
            </AppText>
            {!isExpanded && summary !== '' && <HintText>{summary}</HintText>}
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="mutedText" />
        </Row>
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Extends the touch target into the card's padding.
  header: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
});
