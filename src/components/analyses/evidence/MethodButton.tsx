import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../common/Dialog';
import { IconButton } from '../../common/IconButton';
import { IconList } from '../../common/IconList';

const TOPICS = [
  { name: 'onsets', icon: 'flash-outline' },
  { name: 'strata', icon: 'calendar-outline' },
  { name: 'chance', icon: 'dice-outline' },
  { name: 'association', icon: 'link-outline' },
] as const;

/** Opens the explanation of the trigger evidence. */
export function MethodButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('evidence.method.title');

  return (
    <>
      <IconButton icon="information-circle-outline" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <IconList
            items={TOPICS.map(({ name, icon }) => ({
              icon,
              label: t(`evidence.method.${name}.label`),
              description: t(`evidence.method.${name}.description`),
            }))}
          />
        </Dialog>
      )}
    </>
  );
}
