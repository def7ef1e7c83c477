from fastapi import APIRouter

from pinrow.accounts import users
from pinrow.accounts.dependencies import CurrentUserId
from pinrow.accounts.schemas import User
from pinrow.billing.purchases import record_purchase
from pinrow.billing.schemas import PurchaseRequest
from pinrow.context import Context, DatabaseSession
from pinrow.errors import ApiError, ErrorCode

router = APIRouter(tags=["billing"])


@router.post("/me/purchases")
def redeem_receipt(
    body: PurchaseRequest, user_id: CurrentUserId, context: Context, session: DatabaseSession
) -> User:
    purchase = context.verify_receipt(body.receipt)
    if purchase is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt failed verification")
    user = users.get_user(session, user_id, lock=True)
    record_purchase(session, user, purchase)
    return users.serialize_user(user)
