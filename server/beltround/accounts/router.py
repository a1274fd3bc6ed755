from fastapi import APIRouter

from beltround.accounts import service
from beltround.accounts.caller import CallerDep
from beltround.accounts.schemas import CurrentUser

router = APIRouter(tags=["accounts"])


@router.get("/me")
def get_current_user(caller: CallerDep) -> CurrentUser:
    with caller.begin() as (session, user):
        return service.get_current_user(session, user)
