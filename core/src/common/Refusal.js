/** An expected rejection of a request. `message` is shown to the member as it is. */
export class Refusal extends Error {
    constructor(status, code, message) {
        super(message);
        this.name = 'Refusal';
        this.status = status;
        this.code = code;
    }
}
