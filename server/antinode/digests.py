import hmac

from antinode.config import Settings


def compute_digest(settings: Settings, purpose: str, value: str) -> str:
    """Return an HMAC of `value`. Digests with different `purpose` cannot be correlated."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}\0{value}".encode(), "sha256").hexdigest()
