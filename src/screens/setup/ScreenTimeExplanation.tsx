import { Eye, Shield, Smartphone } from '../../components/icons';
import { Label } from '../../components/Label';
import { Row } from '../../components/Row';
import { Rows } from '../../components/Rows';
import { PRODUCT } from '../../constants/product';

export const ScreenTimeExplanation = () => (
    <>
        <Label tone="quiet">
            {PRODUCT} blocks through this phone’s own Screen Time, and needs your permission to use it.
        </Label>
        <Rows>
            <Row
                glyph={Shield}
                title="The system does the blocking"
                detail="So it holds with the app closed, and after a restart."
            />
            <Row
                glyph={Eye}
                title="Your activity stays unseen"
                detail={`${PRODUCT} can’t see which apps you pick or use.`}
            />
            <Row glyph={Smartphone} title="Nothing is uploaded" detail="What you block never leaves this phone." />
        </Rows>
    </>
);
