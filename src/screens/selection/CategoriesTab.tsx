import { counted } from '../../../common/amounts';
import { Label } from '../../components/Label';
import { RowList } from '../../components/RowList';
import { APP_CATEGORIES, type PhoneApp } from '../../domain/selection';
import { CATEGORIES } from './categories';
import type { TabProps } from './tabProps';
import { toggled } from './useDraft';

export const CategoriesTab = ({ header, draft, onEdit, apps }: TabProps & { apps: PhoneApp[] }) => (
    <RowList
        header={header}
        items={APP_CATEGORIES}
        keyOf={category => category}
        rowOf={category => ({
            title: CATEGORIES[category].name,
            detail: `${counted(apps.filter(app => app.category === category).length, 'app')} on this phone`,
            glyph: CATEGORIES[category].icon,
            checked: draft.categories.includes(category),
            onPress: () => onEdit({ categories: toggled(draft.categories, category) }),
        })}
        footer={
            <Label size="small" tone="quiet">
                A category also covers apps that you install later. Some apps name no category; choose those under Apps.
            </Label>
        }
    />
);
