from typing import Annotated

from fastapi import APIRouter, File, Response

from beltround.accounts.access import ADMIN_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.body_limit import MEGABYTE, BodyLimit
from beltround.core.errors import ErrorCode
from beltround.core.problems import PROBLEM_MEDIA_TYPE, Problem, build_problem
from beltround.core.schemas import Id
from beltround.register.schemas import DryRunQuery
from beltround.register_import import service
from beltround.register_import.limits import MAX_FILE_BYTES
from beltround.register_import.refusals import ImportRefusedError
from beltround.register_import.schemas import RegisterImport, RegisterImportProblem, RegisterUpload

IMPORT_PATH_PATTERN = "/sites/[^/]+/register-imports"
# The extra megabyte is for the multipart framing and the answers.
IMPORT_BODY_LIMIT = BodyLimit(MAX_FILE_BYTES + MEGABYTE, ErrorCode.REGISTER_TOO_LARGE)

router = APIRouter(tags=["register"])


@router.post(
    "/sites/{site_id}/register-imports",
    response_model=RegisterImport,
    responses={
        422: {"model": RegisterImportProblem | Problem, "description": "Errors, or a question"}
    },
)
def import_register(
    site_id: Id,
    body: Annotated[RegisterUpload, File()],
    caller: CallerDep,
    is_dry_run: DryRunQuery = False,
) -> RegisterImport | Response:
    try:
        with caller.begin(ADMIN_ROLES) as (session, user):
            return service.import_register(session, user, site_id, body, is_dry_run=is_dry_run)
    except ImportRefusedError as error:
        problem = RegisterImportProblem(**dict(build_problem(error)), **error.members)
        return Response(problem.model_dump_json(), problem.status, media_type=PROBLEM_MEDIA_TYPE)
