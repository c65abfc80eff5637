import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useLook } from '../../context/theme';

// A model wrote this text, so only plain structure is switched on: no image, link or HTML can come of it.
const parser = MarkdownIt('zero').enable(['heading', 'list', 'emphasis', 'newline', 'escape', 'entity']);

export function Prose({ markdown }: { markdown: string }) {
    const { tw } = useLook();
    const heading = tw`font-strong text-lead`;
    const style = {
        body: tw`gap-2 font-regular text-body text-ink`,
        paragraph: tw`mb-1 mt-0`,
        strong: tw`font-strong font-normal`,
        // No italic face ships.
        em: tw`font-mid not-italic`,
        list_item: tw`mb-1`,
        bullet_list_icon: tw`ml-1 mr-2 font-strong text-accent`,
        ...Object.fromEntries([1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, heading])),
    };
    return (
        <Markdown markdownit={parser} style={style}>
            {markdown}
        </Markdown>
    );
}
