from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.accounts.models import Account, Role
from antinode.config import Settings
from antinode.database import acquire_advisory_lock
from antinode.mail import send_mail
from antinode.posts.models import Post
from antinode.posts.queries import IS_HIDDEN


async def send_review_mail(database: AsyncSession, settings: Settings) -> int:
    """Mail the admins if posts were hidden since the last mail, and return their number."""
    # An advisory lock, because row locks would block Restore and Remove during the SMTP exchange.
    await acquire_advisory_lock(database, "review-mail")
    hidden_posts = (await database.exec(select(Post).where(IS_HIDDEN))).all()
    new_post_ids = [post.id for post in hidden_posts if not post.is_review_mail_sent]
    admins = await database.exec(select(Account.email).where(Account.role == Role.ADMIN.value))
    recipients = list(admins)
    if not new_post_ids or not recipients:
        return 0

    body = (
        f"Hidden posts waiting for review: {len(hidden_posts)}\n\n"
        "Open the admin dashboard in Antinode to restore or remove them.\n"
    )
    await send_mail(settings, recipients, "Antinode: posts are waiting for review", body)
    await database.exec(
        update(Post)
        .where(col(Post.id).in_(new_post_ids), IS_HIDDEN)
        .values(is_review_mail_sent=True)
    )
    await database.commit()
    return len(new_post_ids)
