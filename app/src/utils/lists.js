export const toggled = (list, item) => (list.includes(item) ? list.filter((each) => each !== item) : [...list, item]);

/** The rows of a paged query, across its pages. */
export const pagedItems = (data) => data?.pages.flatMap((page) => page.items) ?? [];
