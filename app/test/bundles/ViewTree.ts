interface ViewNode {
  tag: number;
  name: string;
  props: Record<string, unknown>;
  children: ViewNode[];
  /** React's handle, to which events are dispatched. */
  instance: object;
}

/** Stands in for Fabric, React Native's native renderer: it keeps the tree that React commits. */
export class ViewTree {
  private roots: ViewNode[] = [];
  private dispatchEvent: (instance: object, type: string, event: object) => void;

  readonly uiManager = {
    createNode: (tag, name, _rootTag, props, instance): ViewNode => ({
      tag,
      name,
      props: { ...props },
      children: [],
      instance,
    }),
    cloneNodeWithNewProps: (node, props) => ({ ...node, props: { ...node.props, ...props } }),
    cloneNodeWithNewChildren: (node) => ({ ...node, children: [] }),
    cloneNodeWithNewChildrenAndProps: (node, props) => ({
      ...node,
      props: { ...node.props, ...props },
      children: [],
    }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (nodes, node) => nodes.push(node),
    completeRoot: (_rootTag, nodes) => (this.roots = nodes),
    registerEventHandler: (handler) => (this.dispatchEvent = handler),
    dispatchCommand() {},
    measure() {},
    measureInWindow() {},
    measureLayout() {},
    setIsJSResponder() {},
  };

  listNodes(nodes = this.roots): ViewNode[] {
    return nodes.flatMap((node) => [node, ...this.listNodes(node.children)]);
  }

  /** The visible strings and the accessibility labels. */
  listLabels(nodes = this.roots): unknown[] {
    return this.listNodes(nodes).flatMap(
      ({ props }) => props.accessibilityLabel ?? props.text ?? [],
    );
  }

  /** Reports one size to every view that has `onLayout`. Some views mount their children only then. */
  dispatchLayout(): void {
    const layout = { x: 0, y: 0, width: 390, height: 600 };
    for (const { props, instance } of this.listNodes()) {
      if (props.onLayout) this.dispatchEvent(instance, 'topLayout', { layout });
    }
  }

  pressLabel(label: string): void {
    const node = this.listNodes().findLast(
      (each) => each.props.focusable && this.listLabels([each])[0] === label,
    );
    if (!node) throw new Error(`No control is labeled "${label}" among: ${this.listLabels()}`);
    const touch = { identifier: 0, target: node.tag, pageX: 0, pageY: 0, timestamp: 0 };
    const event = { ...touch, changedTouches: [touch] };
    this.dispatchEvent(node.instance, 'topTouchStart', { ...event, touches: [touch] });
    this.dispatchEvent(node.instance, 'topTouchEnd', { ...event, touches: [] });
  }
}
