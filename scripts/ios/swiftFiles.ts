import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { captures, ownFiles, textOf } from './files';

registerDynamicLanguage({ swift });

const descend = (node: SgNode): SgNode[] => [node, ...node.children().flatMap(descend)];

export const ofKind = (nodes: SgNode[], ...kinds: string[]) => nodes.filter(node => kinds.includes(`${node.kind()}`));

export const nameOf = (node: SgNode) => node.field('name')?.text() ?? '';

export const swiftFiles = ownFiles
    .filter(path => path.endsWith('.swift'))
    .map(path => {
        const text = textOf(path);
        const nodes = descend(parse('swift', text).root());
        return {
            path,
            nodes,
            imports: captures(text, /^import (\w+)/gm),
            names: new Set(ofKind(nodes, 'simple_identifier', 'type_identifier').map(node => node.text())),
            topLevelTypes: captures(text, /^(?:\w+ )*(?:class|struct|enum|typealias) (\w+)/gm),
        };
    });

// The grammar has one kind for classes, structs, enums and extensions.
const declarations = swiftFiles.flatMap(file => ofKind(file.nodes, 'class_declaration'));

const fullName = (node: SgNode) =>
    ofKind([node, ...node.ancestors()], 'class_declaration')
        .map(nameOf)
        .reverse()
        .join('.');

/** What a type such as `LiveCard.Lift` declares, in its extensions too. */
export const membersOf = (type: string) =>
    declarations.filter(node => fullName(node) === type).flatMap(node => node.field('body')?.children() ?? []);

/** `_` stands for no label. */
export const labelsOf = (method: SgNode) =>
    ofKind(method.children(), 'parameter').map(parameter => parameter.child(0)?.text() ?? '');
