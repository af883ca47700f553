from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from jobroll.accounts.models import User
from jobroll.accounts.sessions import authenticate_user
from jobroll.database import open_autocommit_session
from jobroll.dependencies import SessionFactoryDep
from jobroll.errors import UnauthorizedError

bearer_scheme = HTTPBearer(scheme_name="sessionToken", auto_error=False)


async def get_session_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no Bearer token")
    return credentials.credentials


SessionToken = Annotated[str, Depends(get_session_token)]


async def get_current_user(session_factory: SessionFactoryDep, session_token: SessionToken) -> User:
    """Return the caller as a detached entity.

    The lookup has a session of its own, so a route holds no connection while its body streams.
    """
    async with open_autocommit_session(session_factory) as session:
        return await authenticate_user(session, session_token)


CurrentUser = Annotated[User, Depends(get_current_user)]
