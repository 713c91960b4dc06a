import type { ComponentType, ReactNode } from "react";

/** Keeps a list from measuring itself while another screen covers it. */
export const WhileInFront: ComponentType<{ children: ReactNode }>;
