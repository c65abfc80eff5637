import { dateAt } from '../../../src/domain/calendar';
import { zoneNamed } from '../../phone/zones';

const { desk } = window.parent;

/** The phone's network. Offline, a request fails as it does with no connection. */
export class PhoneRequest extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null) {
        if (desk.setup.offline) {
            setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
            return;
        }
        this.setRequestHeader('x-phone-date', dateAt(desk.phone.now(), zoneNamed(desk.phone.state.zone)));
        this.addEventListener('load', () => this.responseURL.endsWith('/auth/signin') && desk.checkMail());
        super.send(body);
    }
}
