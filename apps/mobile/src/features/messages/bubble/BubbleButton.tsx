import { createContext, type ReactNode, use } from 'react';
import { type LongPressAction, Touchable, type TouchableProps } from '../../../ui/Touchable';

export const MessageMenuActionContext = createContext<LongPressAction | undefined>(undefined);

/** A control inside a bubble. A long press on it still opens the message's menu. */
export function BubbleButton(props: TouchableProps): ReactNode {
  return <Touchable feedback="dim" longPressAction={use(MessageMenuActionContext)} {...props} />;
}
