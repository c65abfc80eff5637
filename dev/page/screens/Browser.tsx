import { useState } from 'react';
import { desk } from '../desk';
import { ShieldCover } from './ShieldCover';

export function Browser({ id }: { id: string }) {
    const [address, setAddress] = useState('');
    const shield = desk.phone.shieldOnSite(address, id);
    if (shield) {
        return <ShieldCover shield={shield} onClose={() => setAddress('')} />;
    }
    return (
        <>
            <input
                aria-label="Address"
                className="address"
                placeholder="Type an address and press Enter"
                defaultValue={address}
                onKeyDown={event => event.key === 'Enter' && setAddress(event.currentTarget.value)}
            />
            <div className="centred">
                <h2>{address ? `${address} is open` : 'New tab'}</h2>
                <p>This browser loads nothing.</p>
            </div>
        </>
    );
}
