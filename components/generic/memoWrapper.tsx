import {
  createContext,
  memo,
  useContext,
  type ComponentType,
  type ReactNode,
} from 'react';

/**
 * Like `memo`, but new children alone don't redraw the wrapper: they reach their
 * place through a context. For costly views around what each keystroke changes.
 */
export const memoWrapper = <Props extends {children?: ReactNode}>(
  Wrapper: ComponentType<Props>,
  contentProp: keyof Props = 'children',
): ComponentType<Props> => {
  const Content = createContext<ReactNode>(null);
  const Slot = (): ReactNode => useContext(Content);
  const slot = <Slot />;
  const Memoised = memo((props: Props) => <Wrapper {...props} />);
  return props => {
    const content = props[contentProp] as ReactNode;
    return (
      <Content value={content}>
        <Memoised {...props} {...{[contentProp]: content && slot}} />
      </Content>
    );
  };
};
