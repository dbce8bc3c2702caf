.dev-page {
  display: flex;
  justify-content: center;
  gap: 24px;
  box-sizing: border-box;
  height: 100%;
  padding: 16px;
  color: #f4f7f8;
  font:
    13px/1.45 IBMPlexSans-Regular,
    sans-serif;

  .phone {
    flex: none;
    width: 390px;
    height: 100%;
    max-height: 844px;
    border: 1px solid #2a2d33;
    border-radius: 20px;
  }
  aside {
    display: grid;
    flex: 1;
    grid-template-columns: repeat(auto-fill, minmax(320px, 1fr));
    align-content: start;
    gap: 12px;
    max-width: 760px;
    overflow-y: auto;
  }
  section,
  form {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }
  section {
    padding: 12px;
    border: 1px solid #2a2d33;
    border-radius: 8px;
    background: #14161b;
  }
  h2,
  p,
  ul {
    margin: 0;
    padding: 0;
  }
  h2 {
    font:
      14px IBMPlexSans-SemiBold,
      sans-serif;
  }
  p,
  small,
  label {
    color: #8f9ea3;
  }
  small {
    display: block;
  }
  ul {
    max-height: 200px;
    overflow-y: auto;
    list-style: none;
  }
  li {
    padding: 6px 0;
    border-top: 1px solid #2a2d33;
  }
  a,
  code {
    color: #d6a832;
  }
  code {
    user-select: all;
  }
  label {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 4px;
    min-width: 0;
  }
  input,
  select,
  button {
    min-height: 32px;
    padding: 0 10px;
    border: 1px solid #2a2d33;
    border-radius: 6px;
    background: #191b22;
    color: #f4f7f8;
    font: inherit;
  }
  button {
    cursor: pointer;
  }
  button:hover {
    border-color: #d6a832;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 8px;
  }
  [role='alert'] {
    color: #f05a5a;
  }
}
