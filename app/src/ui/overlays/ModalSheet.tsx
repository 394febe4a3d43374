import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SheetHeader } from '../sheet/SheetHeader';
import { SPACING } from '../theme/tokens';
import { Overlay } from './Overlay';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel of choices at the bottom of the screen, as high as its content. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactElement {
  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <View style={styles.header}>
        <SheetHeader title={title} onClose={onClose} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
  content: { paddingBottom: SPACING.gutter },
});
