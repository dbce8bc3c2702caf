.sign-in-help {
  display: grid;
  align-content: start;
  gap: 24px;
  padding: 16px;
  border: 1px dashed var(--color-line);
  background: var(--color-recess);

  @media (width >= 1100px) {
    position: fixed;
    inset: 16px 16px 16px auto;
    width: 300px;
    overflow-y: auto;
    border-radius: 8px;
  }
  h2 {
    font-weight: 600;
  }
  p,
  small {
    display: block;
    margin-top: 8px;
    color: var(--color-secondary);
  }
  code {
    color: var(--color-gold);
    user-select: all;
  }
}
